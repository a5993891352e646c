import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Fields';
import { Input, type InputProps } from '@/components/ui/Input';
import { colors, TOUCH_SIZE } from '@/theme/tokens';
import { PASSWORD_LENGTH } from '@/types/accounts';

export function PasswordField({ isNew, ...input }: InputProps & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <Field
      label={input.label}
      hint={isNew ? t('password.hint', { min: PASSWORD_LENGTH.min }) : undefined}
      error={input.error}
    >
      <View>
        <Input
          icon="lock-closed-outline"
          secureTextEntry={!isShown}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          contentStyle={{ paddingLeft: TOUCH_SIZE, paddingRight: TOUCH_SIZE }}
          {...input}
        />
        <View className="absolute right-0.5 top-0.5">
          <IconButton
            isStepper
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            color={colors.secondary}
            label={t(isShown ? 'password.hide' : 'password.show')}
            onPress={() => setShown(!isShown)}
          />
        </View>
      </View>
    </Field>
  );
}
