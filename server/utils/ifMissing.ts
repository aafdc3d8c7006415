/** For `.catch` on a file operation: a file that is not there gives undefined, and any other failure stands. */
export function ifMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}
