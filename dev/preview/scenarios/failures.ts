import type { PreviewServices, Scenario } from '../Scenario';

function failStatements({ databaseFile }: PreviewServices, pattern: RegExp): void {
  const openConnection = databaseFile.openConnection.bind(databaseFile);
  databaseFile.openConnection = async () => {
    const connection = await openConnection();
    return {
      close: () => connection.close(),
      executeQuery: (sql, parameters) =>
        pattern.test(sql)
          ? Promise.reject(new Error('database or disk is full'))
          : connection.executeQuery(sql, parameters),
    };
  };
}

export const failingWrites: Scenario = services => failStatements(services, /^(insert|delete)/);

export const failingReads: Scenario = services => failStatements(services, /^select/);
