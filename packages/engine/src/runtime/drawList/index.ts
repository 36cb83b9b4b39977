export * from './color';
export * from './DrawList';
export * from './DrawTarget';
export { FACE_MATRIX_LENGTH, FACE_VERTEX_STRIDE } from './format';
export * from './replayDrawList';
export * from './faceTexturing';
