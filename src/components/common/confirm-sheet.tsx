import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type IconName, Text } from '@/design-system';
import type { VoiceKey } from '@/locales';

import { SpokenSheet } from './spoken-sheet';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  /** The question, which is both shown and spoken. */
  messageKey: VoiceKey;
  picture?: ReactNode;
  confirmLabel: string;
  confirmIcon: IconName;
  /** Makes cancelling the prominent button. */
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  messageKey,
  picture,
  confirmLabel,
  confirmIcon,
  isDestructive = false,
  isPending,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SpokenSheet
      visible={visible}
      title={title}
      prompt={messageKey}
      onClose={onCancel}
      footer={
        <>
          <Button
            icon={confirmIcon}
            label={confirmLabel}
            variant={isDestructive ? 'outline' : 'primary'}
            loading={isPending}
            onPress={onConfirm}
          />
          <Button
            icon="undo"
            label={t('common.cancel')}
            variant={isDestructive ? 'primary' : 'outline'}
            onPress={onCancel}
          />
        </>
      }
    >
      {picture ? <View style={styles.picture}>{picture}</View> : null}
      <Text align="center" scaleLimit="control">
        {t(messageKey)}
      </Text>
      {children}
    </SpokenSheet>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center' } });
