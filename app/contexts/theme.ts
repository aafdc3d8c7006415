import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../utils/theme';

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? darkTheme : lightTheme);

/** Gives a hook that returns the styles for the current theme, built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
