import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpokenSheet } from '@/components/common/spoken-sheet';
import {
  Button,
  IconButton,
  NumberPad,
  Picture,
  Text,
  useIsCompact,
  useSizeByHeight,
} from '@/design-system';
import { useFormField } from '@/hooks/children/use-form-field';
import { useVoice } from '@/providers/voice-provider';
import { formatPhoneNumber, normalizePhoneNumber } from '@domain/phone-number';

import { type StepProps, StepScreen, stepStyles } from './step-screen';

/** The E.164 maximum of 15 digits, and a plus sign. */
const MAX_PHONE_LENGTH = 16;

/** The number is read back for confirmation. One that is incomplete is changed or dropped. */
export function PhoneStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const isCompact = useIsCompact();
  const pictureSize = useSizeByHeight({ compact: 72, regular: 96, tall: 200 });
  const { form, action } = props;
  const { value: typedPhone, setValue } = useFormField(form, 'phone');
  const [isConfirming, setIsConfirming] = useState(false);

  const phone = normalizePhoneNumber(typedPhone, form.source.country);
  const displayedPhone = phone ? formatPhoneNumber(phone, form.source.country) : typedPhone;
  const closeSheet = (): void => setIsConfirming(false);

  function handlePadChange(text: string): void {
    if (text.length > typedPhone.length) voice.speak({ digits: text.slice(-1) });
    setValue(text);
  }

  function submitPhone(text: string): void {
    closeSheet();
    setValue(text);
    action.onPress();
  }

  const phoneText = (
    <Text variant="title" scaleLimit="fixed" align="center" numberOfLines={1} adjustsFontSizeToFit>
      {displayedPhone || ' '}
    </Text>
  );

  return (
    <StepScreen {...props} action={{ ...action, onPress: () => setIsConfirming(true) }}>
      <View style={stepStyles.picture}>
        {(!isCompact || typedPhone === '') && <Picture name="phoneCall" size={pictureSize} />}
        {(!isCompact || typedPhone !== '') && phoneText}
      </View>
      <NumberPad
        value={typedPhone}
        onChange={handlePadChange}
        maxLength={MAX_PHONE_LENGTH}
        deleteLabel={t('common.deleteDigit')}
        accessory={
          typedPhone === '' && (
            <IconButton
              icon="noPhone"
              variant="secondary"
              label={t('children.form.noPhone')}
              onPress={() => submitPhone('')}
            />
          )
        }
      />
      <SpokenSheet
        visible={isConfirming}
        title={t(phone ? 'children.form.phoneCheckTitle' : 'children.form.phoneInvalidTitle')}
        prompt={
          phone
            ? [{ digits: displayedPhone.replace(/\D/g, '') }, 'children.voice.phoneCheck']
            : 'children.voice.phoneInvalid'
        }
        onClose={closeSheet}
        footer={
          <>
            {phone ? (
              <Button
                icon="check"
                label={t('common.yes')}
                onPress={() => submitPhone(typedPhone)}
              />
            ) : (
              <Button
                icon="noPhone"
                variant="outline"
                label={t('children.form.continueWithoutPhone')}
                onPress={() => submitPhone('')}
              />
            )}
            <Button
              icon="numberPad"
              variant={phone ? 'outline' : 'primary'}
              label={t('children.form.changePhone')}
              onPress={closeSheet}
            />
          </>
        }
      >
        <View style={stepStyles.picture}>
          <Picture name={phone ? 'phoneCall' : 'warning'} size={88} />
          {typedPhone !== '' && phoneText}
          {!phone && (
            <Text align="center" scaleLimit="control">
              {t('children.voice.phoneInvalid')}
            </Text>
          )}
        </View>
      </SpokenSheet>
    </StepScreen>
  );
}
