import {colors} from '../../../controls/theme';

export default {
  popover: {paddingVertical: 4},
  section: {paddingHorizontal: 16},
  separator: {height: 1, marginVertical: 4, backgroundColor: colors.rule},
};
