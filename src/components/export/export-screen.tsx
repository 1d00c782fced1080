import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { csvOf, exportFile, packetOf, packetTitle } from '@/db/export';
import { EXPORT_FORMAT_NAMES } from '@/db/notebook';
import { inQueueOrder, isUnfiled } from '@/db/rules/queue';
import { assessed } from '@/db/store/derived';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { settingsChanged } from '@/db/store/notebook-reducer';
import { viewChanged } from '@/db/store/view-slice';
import { countOf, localDay } from '@/db/text';
import { useHandOff } from '../sharing/use-hand-off';
import { Button } from '../ui/button';
import { Choice } from '../ui/choice';
import { EmptyState } from '../ui/empty-state';
import { Text } from '../ui/text';
import { RADIUS, READING_WIDTH, themedStyles } from '../ui/theme';
import { TitleBar } from '../ui/title-bar';
import { UnsavedNotice } from './unsaved-notice';

const PREVIEW_ROWS = 10;
const SCOPE_NAMES = { all: 'All rows', unfiled: 'Not Filed' };

export function ExportScreen(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { heaters, settings } = useAppSelector((state) => state.notebook);
  const scope = useAppSelector(({ view }) => view.exportScope);
  const [openedOn] = useState(() => localDay(new Date()));
  const rows = useMemo(
    () => inQueueOrder((scope === 'all' ? heaters : heaters.filter(isUnfiled)).map(assessed)),
    [heaters, scope],
  );
  const isCsv = settings.lastExportFormat === 'csv';
  const title = packetTitle(settings.packetTitle);

  const write = (day: string, most?: number): string =>
    isCsv ? csvOf(rows.slice(0, most)) : packetOf(rows, { title, day, mostBlocks: most });
  const { copy, share, fallback } = useHandOff(() => {
    const today = localDay(new Date());
    return exportFile(title, today, isCsv ? 'csv' : 'txt', write(today));
  });
  const count = countOf(rows.length, 'heater');
  const empty = rows.length === 0;

  return (
    <>
      <TitleBar title="Export" />
      <UnsavedNotice />
      {fallback}
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.line}>
          <View style={styles.half}>
            <Choice
              label="Format"
              options={EXPORT_FORMAT_NAMES}
              value={settings.lastExportFormat}
              onChange={(lastExportFormat) => dispatch(settingsChanged({ lastExportFormat }))}
            />
          </View>
          <View style={styles.half}>
            <Choice
              label="Scope"
              options={SCOPE_NAMES}
              value={scope}
              onChange={(exportScope) => dispatch(viewChanged({ exportScope }))}
            />
          </View>
        </View>
        <View style={styles.line}>
          <Button
            label="Copy"
            kind="primary"
            icon="copy"
            disabled={empty}
            onPress={() =>
              copy(write(localDay(new Date())), `Copied ${isCsv ? 'CSV' : 'packet'} of ${count}`)
            }
          />
          <Button label="Share file" icon="share" disabled={empty} onPress={share} />
        </View>
        {heaters.length === 0 ? (
          <EmptyState
            icon="share"
            title="Add a heater to export"
            message="Its record then shows here, ready to copy or share."
          />
        ) : empty ? (
          <EmptyState
            icon="share"
            title="Every heater is Filed"
            message="Choose All rows to export them."
          />
        ) : (
          <View style={styles.preview}>
            <Text variant="stamp" tone="muted" level={2}>
              {`Preview · ${rows.length > PREVIEW_ROWS ? `first ${PREVIEW_ROWS} of ` : ''}${count}`}
            </Text>
            <Text variant="mono" selectable style={styles.paper} testID="export-preview">
              {write(openedOn, PREVIEW_ROWS)}
            </Text>
          </View>
        )}
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { width: '100%', maxWidth: READING_WIDTH, gap: 16, padding: 16 },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  preview: { gap: 8 },
  paper: {
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.rule,
    backgroundColor: colors.well,
  },
}));
