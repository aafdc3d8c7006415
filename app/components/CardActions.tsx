import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../contexts/theme';

/** The row of text buttons at the foot of a card. */
export function CardActions({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: -space.md,
    marginBottom: -space.md,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
