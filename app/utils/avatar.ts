export const avatarPhotoId = (user: { avatar_url?: string | null }): string | undefined => user.avatar_url?.match(/\/media\/([^/?]+)/)?.[1];
