import { createElement, type ReactElement } from 'react';

const KEEP_LAYOUT = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';

/**
 * The navigators hide a covered screen with `display: none`, under which a list measures every row as zero:
 * it loses its place, mounts all its rows and asks for more. This hides the screen and keeps its layout.
 */
export const CoveredScreens = (): ReactElement => createElement('style', null, KEEP_LAYOUT);
