import type { ReactElement } from 'react';
import { View } from 'react-native';
import { keysOf, STATUS_NAMES } from '@/db/heater';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { viewChanged, type RowSort } from '@/db/store/view-slice';
import { Button } from '../ui/button';
import { useAsk } from '../ui/dialog';
import { themedStyles } from '../ui/theme';

const SORT_NAMES: Record<RowSort, string> = {
  score: 'Score',
  label: 'Label',
  edited: 'Last edited',
};
const FILTER_NAMES = { all: 'All', ...STATUS_NAMES };

interface MenuProps<Value extends string> {
  name: string;
  title: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function Menu<Value extends string>(props: MenuProps<Value>): ReactElement {
  const { name, title, options, value, onChange } = props;
  const ask = useAsk();
  const open = (): void =>
    ask({
      title,
      actions: keysOf(options).map((option) => ({
        label: options[option],
        ...(option === value && { kind: 'primary', icon: 'check' }),
        onPress: () => onChange(option),
      })),
    });
  return (
    <Button label={`${name}: ${options[value]}`} kind="quiet" iconAfter="expand" onPress={open} />
  );
}

export function ListOptions(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const view = useAppSelector((state) => state.view);
  return (
    <View style={styles.options}>
      <Menu
        name="Sort"
        title="Sort by"
        options={SORT_NAMES}
        value={view.sort}
        onChange={(sort) => dispatch(viewChanged({ sort }))}
      />
      <Menu
        name="Show"
        title="Filter by status"
        options={FILTER_NAMES}
        value={view.statusFilter}
        onChange={(statusFilter) => dispatch(viewChanged({ statusFilter }))}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
