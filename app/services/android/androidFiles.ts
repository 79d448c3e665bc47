import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod';
import type { Files, ReadableFile } from '../Files';

const SNAPSHOT_NAME = 'snapshot.json';
const TEMPORARY_SNAPSHOT_NAME = 'snapshot.json.tmp';

/** Expo derives this code from a Kotlin class name, which a ProGuard rule in app.json preserves. */
const cancellationSchema = z.object({ code: z.literal('ERR_PICKER_CANCELLED') });

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
}

function toReadableFile(file: File): ReadableFile {
  return { sizeBytes: file.size ?? 0, readText: () => file.text() };
}

/**
 * Returns the snapshot's files, the one to read first. `move` deletes its target before it renames,
 * so a process that is killed in between leaves the complete snapshot under the temporary name.
 */
function listSnapshotFiles(): File[] {
  return [SNAPSHOT_NAME, TEMPORARY_SNAPSHOT_NAME]
    .map((name) => new File(Paths.document, name))
    .filter((file) => file.exists);
}

/** Deletes `file` if the write fails, so that a partial file is not taken for a complete one. */
function writeWholeFile(file: File, text: string): void {
  try {
    file.write(text);
  } catch (error) {
    if (file.exists) {
      file.delete();
    }
    throw error;
  }
}

export const androidFiles: Files = {
  async saveDocument({ name, mimeType, text }) {
    const directory = await pickDirectory();
    if (directory === null) {
      return false;
    }
    // The document provider picks another name if `name` is taken, so no file is overwritten.
    writeWholeFile(directory.createFile(name, mimeType), text);
    return true;
  },

  async pickDocument() {
    // No MIME filter: a backup that came through mail or a chat app often has a generic type.
    const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return result && toReadableFile(result);
  },

  async openSnapshot() {
    const [file] = listSnapshotFiles();
    return file ? toReadableFile(file) : null;
  },

  async writeSnapshot(text) {
    const temporaryFile = new File(Paths.document, TEMPORARY_SNAPSHOT_NAME);
    writeWholeFile(temporaryFile, text);
    // Synchronous, so that `deleteSnapshot` cannot run between the write and the move.
    temporaryFile.moveSync(new File(Paths.document, SNAPSHOT_NAME), { overwrite: true });
  },

  async deleteSnapshot() {
    listSnapshotFiles().forEach((file) => file.delete());
  },
};
