export interface TextDocument {
  name: string;
  mimeType: string;
  text: string;
}

export interface ReadableFile {
  /** 0 if the file's provider does not report a size. */
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

/** The user's documents, and the snapshot in Tarn's own files. Methods reject on an I/O error. */
export interface Files {
  /** Adds `document` to a directory that the user picks. Resolves to false if they cancel. */
  saveDocument(document: TextDocument): Promise<boolean>;
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<ReadableFile | null>;
  /** Resolves to null if there is no snapshot. */
  openSnapshot(): Promise<ReadableFile | null>;
  /** Replaces the snapshot atomically: after a failure, the previous one is intact. */
  writeSnapshot(text: string): Promise<void>;
  deleteSnapshot(): Promise<void>;
}
