export * from './files';
export { describePackageError, PackageError, type PackageErrorCode } from './PackageError';
export * from './projectJson';
export * from './readPackage';
export * from './transfer';
export * from './verifyMedia';
export * from './writePackage';
