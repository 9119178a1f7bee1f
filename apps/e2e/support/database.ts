import { createConnection, type RowDataPacket } from "mysql2/promise";

import { SERVER_ENVIRONMENT } from "./environment";

const SNAPSHOT_PREFIX = "snapshot_";

/** The current date in Brasília. */
export const TODAY_SQL = "DATE(UTC_TIMESTAMP() - INTERVAL 3 HOUR)";

/** For reading what the app cannot show, and for moving a deadline into the past. */
export async function executeSql(sql: string, values: (string | number)[] = []): Promise<RowDataPacket[]> {
  const uri = SERVER_ENVIRONMENT.DATABASE_URL.replace("+pymysql", "");
  const connection = await createConnection({ uri, multipleStatements: true, timezone: "Z" });
  try {
    const [rows] = await connection.query<RowDataPacket[]>(sql, values);
    return rows;
  } finally {
    await connection.end();
  }
}

function listTables(): Promise<RowDataPacket[]> {
  return executeSql(
    `SELECT table_name AS name, GROUP_CONCAT(CONCAT('\`', column_name, '\`')) AS columnList
     FROM information_schema.columns
     WHERE table_schema = DATABASE() AND table_name NOT LIKE ? AND extra <> 'STORED GENERATED'
     GROUP BY table_name`,
    [`${SNAPSHOT_PREFIX}%`],
  );
}

export async function createSnapshot(): Promise<void> {
  const statements = (await listTables()).map(
    ({ name, columnList }) => `CREATE TABLE ${SNAPSHOT_PREFIX}${name} AS SELECT ${columnList} FROM ${name};`,
  );
  await executeSql(statements.join(""));
}

export async function restoreSnapshot(): Promise<void> {
  const statements = (await listTables()).map(
    ({ name, columnList }) =>
      `DELETE FROM ${name}; INSERT INTO ${name} (${columnList}) SELECT ${columnList} FROM ${SNAPSHOT_PREFIX}${name};`,
  );
  await executeSql(`SET foreign_key_checks = 0; ${statements.join("")}`);
}
