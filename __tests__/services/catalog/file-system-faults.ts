import { File, Paths } from 'expo-file-system';

const { write, move, delete: deleteFile } = File.prototype;

export function listFileNames(): string[] {
  return Paths.document
    .list()
    .map((entry) => entry.name)
    .sort();
}

/**
 * Removes every fault, and makes `move` asynchronous as it is on a phone. The package's own mock
 * moves at once, which would hide a missing `await`. After `operationLimit` writes, moves and
 * deletions, all further ones fail, which leaves the files as a terminated process would.
 */
export function mockFileOperations(operationLimit = Infinity): void {
  let operationCount = 0;

  function countOperation(): void {
    operationCount += 1;
    if (operationCount > operationLimit) throw new Error('Process terminated');
  }

  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
    countOperation();
    write.call(this, content.slice(0, content.length / 2));
    countOperation();
    write.call(this, content);
  });
  jest.spyOn(File.prototype, 'move').mockImplementation(async function (
    this: File,
    destination,
    options,
  ) {
    await new Promise((resolve) => setTimeout(resolve));
    if (options?.overwrite && destination.exists) destination.delete();
    countOperation();
    await move.call(this, destination);
  });
  jest.spyOn(File.prototype, 'delete').mockImplementation(function (this: File) {
    countOperation();
    deleteFile.call(this);
  });
}

/** The next write stores part of its content and then throws. */
export function mockFullDisk(): void {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, content) {
    write.call(this, content.slice(0, 10));
    throw new Error('No space left on device');
  });
}

export function resetFileSystem(): void {
  jest.restoreAllMocks();
  for (const entry of Paths.document.list()) entry.delete();
  mockFileOperations();
}
