import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { InFront } from '../contexts/inFront';

const Frame = ({ children }: PropsWithChildren): ReactElement => <InFront value={useIsFocused()}>{children}</InFront>;

/** What both navigators put around each screen. */
export const screenLayout = ({ children }: PropsWithChildren): ReactElement => <Frame>{children}</Frame>;
