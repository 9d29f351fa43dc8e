/** The server's limit for any file other than a scan. */
export const MAX_FILE_BYTES = 200 * 1024 * 1024;
