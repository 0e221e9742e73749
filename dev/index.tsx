import { App } from '@/App';
import { FONT_FAMILIES } from '@/theme';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

import { JournalControls } from './preview/JournalControls';
import './preview/preview.css';
import { ReminderControls } from './preview/ReminderControls';
import { loadRequestedSampleJournal } from './preview/sampleRequest';
import { previewServices } from './preview/services';
import { SyncControls } from './sync/SyncControls';

function Preview(): ReactNode {
  return (
    <div className="preview">
      <main className="phone">
        <App services={previewServices} />
      </main>
      <aside className="controls" aria-label="Preview controls">
        <JournalControls />
        <SyncControls />
        <ReminderControls />
      </aside>
    </div>
  );
}

async function startPreview(): Promise<void> {
  // A phone detaches hidden tabs by default. A browser would keep them focusable.
  enableScreens();
  await loadRequestedSampleJournal();
  // A phone has the fonts built in.
  await loadAsync({
    [FONT_FAMILIES.medium]: require('../src/assets/fonts/RoundedMplus1c-Medium.ttf'),
    [FONT_FAMILIES.bold]: require('../src/assets/fonts/RoundedMplus1c-ExtraBold.ttf'),
    [FONT_FAMILIES.script]: require('../src/assets/fonts/YuseiMagic-Regular.ttf'),
  });
  registerRootComponent(Preview);
}

void startPreview();
