import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneHeightIllustration } from '@/components/illustrations/PhoneHeightIllustration';
import { PhoneHeightFields, usePhoneHeightForm } from '@/components/phone-height/PhoneHeightForm';
import { Banner, Button, Card, Screen, Text } from '@/components/ui';

/** Says where the video goes and asks for the phone height, once. */
export function FirstRecordingSetup(): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { input, saveHeight } = usePhoneHeightForm();

  return (
    <Screen
      title={t('setup.title')}
      footer={<Button label={t('common:actions.continue')} onPress={saveHeight} />}
    >
      <Banner
        icon="cloud-upload-outline"
        title={t('setup.serverTitle')}
        message={t('setup.serverMessage')}
      />
      <Card>
        <Text variant="section" isHeader>
          {t('setup.heightQuestion')}
        </Text>
        <PhoneHeightFields input={input} />
        <PhoneHeightIllustration />
      </Card>
    </Screen>
  );
}
