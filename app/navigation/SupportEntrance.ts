import type { ComponentType } from 'react';

/** The support console is for the web alone. */
export const SupportEntrance: ComponentType | null = null;
