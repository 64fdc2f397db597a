// The worker of wasmSqlite.ts. A request without parameters is a script.
import { parentPort } from 'node:worker_threads';
import initializeSqlite from '@sqlite.org/sqlite-wasm';

const { capi, oo1 } = await initializeSqlite();
const database = new oo1.DB(':memory:');

function queryRows(sql, parameters) {
  const statement = database.prepare(sql);
  try {
    parameters.forEach((value, index) => {
      if (typeof value === 'number') capi.sqlite3_bind_double(statement, index + 1, value);
      else statement.bind(index + 1, value);
    });
    const rows = [];
    while (statement.step()) rows.push(statement.get({}));
    return rows;
  } finally {
    statement.finalize();
  }
}

parentPort.on('message', ({ sql, parameters }) => {
  try {
    if (!parameters) database.exec(sql);
    parentPort.postMessage({ rowsJson: JSON.stringify(parameters ? queryRows(sql, parameters) : []) });
  } catch (error) {
    parentPort.postMessage({ errorMessage: error.message });
  }
});
