import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { FormScroll, type Reveal } from '../ui/form-scroll';
import { READING_WIDTH, themedStyles } from '../ui/theme';
import { useLayout } from '../ui/use-layout';
import { EditorHeader } from './editor-header';
import { HeaterForm } from './heater-form';
import { NextGapBar } from './next-gap-bar';
import { ScorePanel } from './score-panel';

interface Props {
  id: string;
  ownScreen?: boolean;
}

export function Editor({ id, ownScreen = false }: Props): ReactElement {
  const styles = useStyles();
  const { roomy, short } = useLayout();
  const reveal = useRef<Reveal>(null);
  const panel = useRef<View>(null);
  const header = (
    <EditorHeader
      id={id}
      ownScreen={ownScreen}
      onShowReasons={roomy ? undefined : () => reveal.current?.(panel.current)}
    />
  );
  return (
    <View style={styles.fill}>
      <View key={id} style={styles.fill}>
        {!short && header}
        <View style={styles.columns}>
          <View style={styles.fill}>
            <FormScroll ref={reveal} contentStyle={styles.form}>
              {short && <View style={styles.headerInForm}>{header}</View>}
              <HeaterForm id={id} />
              {/* Findings come after the fields, where their coming and going moves nothing. */}
              {!roomy && (
                <View ref={panel} collapsable={false} style={styles.panelBelow}>
                  <ScorePanel id={id} />
                </View>
              )}
            </FormScroll>
          </View>
          {roomy && (
            <View style={styles.panelBeside}>
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                <ScorePanel id={id} />
              </ScrollView>
            </View>
          )}
        </View>
      </View>
      <NextGapBar />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  form: { alignSelf: 'center', width: '100%', maxWidth: READING_WIDTH, paddingVertical: 12 },
  headerInForm: { marginTop: -12, marginBottom: 12 },
  panelBelow: {
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
    marginBottom: -12,
  },
  panelBeside: {
    width: 300,
    borderLeftWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
}));
