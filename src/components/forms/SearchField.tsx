import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { TextField, type TextFieldProps } from './TextField';
import { IconButton } from '../controls/IconButton';

export function SearchField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              size={18}
              accessibilityLabel={t('common.clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
