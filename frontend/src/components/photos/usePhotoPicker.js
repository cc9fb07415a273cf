import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/useDraft';
import { useOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useServices';
import {
  canRequestCamera,
  pickPhotos,
  recoverPendingPhotos,
  takePhoto,
} from '../../services/photos/photoSelection';
import { shortenFileName } from '../../utils/files/fileNames';
import { showFailureToast } from '../../utils/toast';
import ActionSheet from '../ui/ActionSheet';

/**
 * Offers the camera and the gallery, and passes the resized files to `onPick`. The gallery may ignore `limit`.
 * `onPreparingChange` reports the interval in which they are picked and resized, which can take seconds.
 * The caller renders `pickerSheet`, which ends with `extraAction`. See `pickPhotos` for `acceptsFiles`.
 *
 * Android may destroy the app while the system picker is open. `pickerKey` is persisted meanwhile,
 * so that only the form that opened the picker recovers its result.
 */
export function usePhotoPicker({
  pickerKey,
  title,
  limit,
  acceptsFiles = false,
  canTakePhoto = true,
  extraAction,
  onPick,
  onPreparingChange,
}) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { initialDraft: interruptedPickerKey, saveDraft, clearDraft } = useDraft('photoPicker');
  const [hasCamera, setHasCamera] = useState(false);
  const sheet = useOverlay();

  function reportUnreadableAssets(assets) {
    const names = assets.map(({ fileName, index }) =>
      fileName ? shortenFileName(fileName) : t('photos.unnamed', { position: index + 1 }),
    );
    showFailureToast(t('photos.unreadable', { names: names.join(', ') }));
  }

  async function runPicker(selectPhotos) {
    saveDraft(pickerKey);
    onPreparingChange(true);
    try {
      const { pickedFiles, unreadableAssets } = await selectPhotos(photoPicker, { limit, acceptsFiles });
      onPick(pickedFiles);
      if (unreadableAssets.length > 0) reportUnreadableAssets(unreadableAssets);
    } catch {
      showFailureToast(t('photos.pickFailed'));
    }
    onPreparingChange(false);
    clearDraft();
  }

  async function openCamera() {
    await runPicker(takePhoto);
    if (!(await canRequestCamera(photoPicker))) showFailureToast(t('photos.cameraDenied'));
  }

  async function openPicker() {
    setHasCamera(await canRequestCamera(photoPicker));
    sheet.showOverlay();
  }

  const recoverPhotos = useEffectEvent(() => runPicker(recoverPendingPhotos));
  useEffect(() => {
    if (interruptedPickerKey === pickerKey) recoverPhotos();
  }, [interruptedPickerKey, pickerKey]);

  const actions = [
    hasCamera &&
      canTakePhoto && { label: t('photos.takePhoto'), icon: 'camera-outline', onPress: openCamera },
    { label: t('photos.chooseFromGallery'), icon: 'images-outline', onPress: () => runPicker(pickPhotos) },
    extraAction,
  ];

  return {
    openPicker,
    pickerSheet: <ActionSheet title={title} actions={actions} {...sheet.props} />,
  };
}
