import { useState, type ReactNode } from 'react';

import { SEASON_RECORD_COUNT } from '../sampleJournal';
import { requestSampleJournal } from './sampleRequest';
import { storageFaults } from './services';

function setWriteFailure(failsWrites: boolean): void {
  storageFaults.failsWrites = failsWrites;
}

export function JournalControls(): ReactNode {
  const [recordCount, setRecordCount] = useState(SEASON_RECORD_COUNT);
  return (
    <fieldset>
      <legend>Journal</legend>
      <label>
        Records
        <input
          type="number"
          min={0}
          step={100}
          value={recordCount}
          onChange={({ target }) => setRecordCount(Number(target.value))}
        />
      </label>
      <button onClick={() => requestSampleJournal(recordCount)}>Load sample journal</button>
      <button onClick={() => requestSampleJournal(0)}>Reset to a fresh install</button>
      <label>
        <input type="checkbox" onChange={({ target }) => setWriteFailure(target.checked)} />
        Storage is full
      </label>
    </fieldset>
  );
}
