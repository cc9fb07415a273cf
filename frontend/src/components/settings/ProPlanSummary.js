import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../utils/fileSize';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function ProPlanSummary({ limits }) {
  const { t } = useTranslation();

  function renderLimit(name, icon, formatValue = String) {
    const value = limits[name] === null ? t('settings.plan.pro.noLimit') : formatValue(limits[name]);
    return <ListRow icon={icon} iconColor="accent" label={t(`settings.plan.labels.${name}`)} value={value} />;
  }

  return (
    <ListGroup title={t('settings.plan.pro.title')}>
      {renderLimit('activeProjects', 'albums-outline')}
      {renderLimit('staff', 'people-outline')}
      {renderLimit('storageBytes', 'cloud-outline', formatFileSize)}
    </ListGroup>
  );
}
