import { StyleSheet } from 'react-native';
import { sizes } from '../../../components/theme';

/** The column widths that the heading row and the set rows share. */
export const columnStyles = StyleSheet.create({
  number: { width: 26 },
  previous: { width: 72 },
  wideField: { flex: 1.35 },
  field: { flex: 1 },
  tick: { width: sizes.control },
});
