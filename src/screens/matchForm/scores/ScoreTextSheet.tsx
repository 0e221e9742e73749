import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { ErrorMessage } from '@/components/forms/ErrorMessage';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import type { Game } from '@/domain/records';
import { MAX_GAME_COUNT } from '@/domain/scoring/games';
import { parseScoreText } from '@/domain/scoring/scoreText';
import { useFormatters } from '@/i18n/FormattersContext';

const MAX_QUOTED_LENGTH = 30;

interface ScoreTextSheetProps {
  onApply: (games: Game[]) => void;
  onClose: () => void;
}

export function ScoreTextSheet({ onApply, onClose }: ScoreTextSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatGames } = useFormatters();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const parsedText = parseScoreText(text);

  function applyText(): void {
    if ('invalidToken' in parsedText) {
      const token = parsedText.invalidToken.slice(0, MAX_QUOTED_LENGTH);
      setErrorMessage(t('matchForm.scoreText.invalidToken', { token }));
    } else if (parsedText.games.length === 0) {
      setErrorMessage(t('validation.required'));
    } else if (parsedText.games.length > MAX_GAME_COUNT) {
      setErrorMessage(t('matchForm.scoreText.tooManyGames', { maxCount: MAX_GAME_COUNT }));
    } else {
      onClose();
      onApply(parsedText.games);
    }
  }

  return (
    <Sheet title={t('matchForm.games.enterText')} onClose={onClose}>
      <Caption>{t('matchForm.scoreText.hint')}</Caption>
      <TextField
        label={t('matchForm.scoreText.label')}
        isLabelHidden
        placeholder={t('matchForm.scoreText.placeholder')}
        autoFocus
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        value={text}
        onChangeText={(changedText) => {
          setText(changedText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={applyText}
      />
      {errorMessage ? (
        <ErrorMessage message={errorMessage} />
      ) : (
        <Text variant="bodyBold" color="primary">
          {('games' in parsedText && formatGames(parsedText.games.slice(0, MAX_GAME_COUNT))) || ' '}
        </Text>
      )}
      <Button label={t('matchForm.scoreText.apply')} onPress={applyText} />
    </Sheet>
  );
}
