import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { lengthError } from '@/db/heater';
import { DEFAULT_PACKET_TITLE, NO_ADVICE, PACKET_TITLE_LIMIT } from '@/db/notebook';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { settingsChanged } from '@/db/store/notebook-reducer';
import { viewChanged } from '@/db/store/view-slice';
// Not from Constants, whose copy Metro's cache keeps from an earlier version.
import { version } from '../../../package.json';
import { Field } from '../ui/field';
import { FormScroll } from '../ui/form-scroll';
import { Text } from '../ui/text';
import { READING_WIDTH } from '../ui/theme';
import { TitleBar } from '../ui/title-bar';
import { DeleteAllData } from './delete-all-data';
import { Section } from './section';

const CONTENT = { width: '100%', maxWidth: READING_WIDTH, paddingHorizontal: 16 } as const;

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const title = useAppSelector(
    ({ view, notebook }) => view.typedTitle ?? notebook.settings.packetTitle,
  );

  function typeTitle(typed: string): void {
    dispatch(viewChanged({ typedTitle: typed }));
    if (!lengthError(typed, PACKET_TITLE_LIMIT)) dispatch(settingsChanged({ packetTitle: typed }));
  }

  return (
    <>
      <TitleBar title="Settings" />
      <FormScroll contentStyle={CONTENT}>
        <Section title="Packet">
          <Field
            label="Packet title"
            placeholder={DEFAULT_PACKET_TITLE}
            value={title}
            error={lengthError(title, PACKET_TITLE_LIMIT)}
            note={{ text: 'Heads the packet and names shared files.', tone: 'muted' }}
            onChangeText={typeTitle}
          />
        </Section>
        <Section title="Your data">
          <DeleteAllData />
        </Section>
        <Section title="About">
          <Text>{NO_ADVICE}</Text>
          <Text tone="muted">{`${Constants.expoConfig?.name}, version ${version}`}</Text>
        </Section>
      </FormScroll>
    </>
  );
}
