// The published types lack sqlBatch, and give executeSql the callbacks of a transaction.
declare module 'react-native-sqlite-storage' {
  type SqlParameters = (string | number | null)[];
  /** The native modules report plain objects, not instances of Error. */
  type ErrorCallback = (error: { message: string }) => void;

  export interface Connection {
    executeSql<Row>(
      sql: string,
      parameters: SqlParameters,
      onSuccess: (result: { rows: { raw(): Row[] } }) => void,
      onError: ErrorCallback,
    ): void;
    sqlBatch(
      statements: [string, SqlParameters][],
      onSuccess: () => void,
      onError: ErrorCallback,
    ): void;
  }

  const SQLite: {
    openDatabase(
      options: { name: string; location: 'default' | 'Documents' | 'Library' },
      onSuccess: (connection: Connection) => void,
      onError: ErrorCallback,
    ): void;
  };
  export default SQLite;
}
