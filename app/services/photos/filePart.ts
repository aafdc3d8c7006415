/** React Native's FormData reads the file itself, given this description. */
export const filePart = async (uri: string): Promise<Blob> => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob;
