import { openDatabaseAsync } from "expo-sqlite";

import { createDatabaseDriver } from "./databaseDriver";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const HEX_KEY = "ab".repeat(32);

function mockConnection({ hasCipher = true, isKeyCorrect = true } = {}) {
  const statements: string[] = [];
  const run = async (statement: string) => {
    statements.push(statement);
    if (statement.startsWith("SELECT") && !isKeyCorrect)
      throw new Error("file is not a database");
    return statement === "PRAGMA cipher_version" && !hasCipher ? null : {};
  };
  const connection = {
    statements,
    execAsync: run,
    getFirstAsync: run,
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValueOnce(connection as never);
  return connection;
}

it("sets the raw key before any other statement", async () => {
  const { statements } = mockConnection();
  await createDatabaseDriver().open(HEX_KEY);
  expect(statements[0]).toBe(`PRAGMA key = "x'${HEX_KEY}'"`);
});

it("refuses a build without SQLCipher", async () => {
  mockConnection({ hasCipher: false });
  await expect(createDatabaseDriver().open(HEX_KEY)).rejects.toThrow(
    "useSQLCipher",
  );
});

it("closes the connection after a wrong key, so that the file can be deleted", async () => {
  const connection = mockConnection({ isKeyCorrect: false });
  await expect(createDatabaseDriver().open(HEX_KEY)).rejects.toThrow(
    "not a database",
  );
  expect(connection.closeAsync).toHaveBeenCalledTimes(1);
});

it("runs no statement with a malformed key", async () => {
  const { statements } = mockConnection();
  await expect(createDatabaseDriver().open("ab'")).rejects.toThrow("hexKey");
  expect(statements).toEqual([]);
});

it("closes the previous connection when it opens again", async () => {
  const driver = createDatabaseDriver();
  const previous = mockConnection();
  await driver.open(HEX_KEY);
  mockConnection();
  await driver.open(HEX_KEY);
  expect(previous.closeAsync).toHaveBeenCalledTimes(1);
});
