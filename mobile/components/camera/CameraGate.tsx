import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/app/navigation';
import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { useHasCompass } from '@/hooks/useOrientation';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

type CameraGateProps = {
  /** The screen's title while the camera cannot be used. */
  title: string;
  children: (onCameraError: () => void) => ReactElement;
};

/** Renders `children` once the compass and the camera are usable, and otherwise explains why not. */
export function CameraGate({ title, children }: CameraGateProps): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { camera } = useServices();
  const hasCompass = useHasCompass();
  const { status, requestPermission, openSettings } = usePermission(camera.permission);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasCompass) requestPermission();
  }, [hasCompass, requestPermission]);

  if (hasCompass && status === 'granted' && !hasFailed) return children(() => setHasFailed(true));

  function renderBlockedState(): ReactElement {
    if (hasCompass === false) {
      return (
        <EmptyState
          icon="compass-outline"
          tone="warning"
          title={t('unsupported.title')}
          message={t('unsupported.message')}
          action={{ label: t('common:actions.close'), onPress: goBack }}
        />
      );
    }
    if (!hasCompass || !status) return <LoadingState message={t('openingCamera')} />;
    if (status !== 'granted') {
      return (
        <EmptyState
          icon="videocam-outline"
          title={t('permission.title')}
          message={t('permission.message')}
          action={
            status === 'denied'
              ? { label: t('common:actions.openSettings'), onPress: openSettings }
              : { label: t('common:actions.continue'), onPress: requestPermission }
          }
        />
      );
    }
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="danger"
        title={t('cameraFailed.title')}
        message={t('cameraFailed.message')}
        action={{ label: t('common:actions.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }

  return <Screen title={title}>{renderBlockedState()}</Screen>;
}
