import { dateTimePicker } from './dateTimePicker';
import { deviceCalendar } from './deviceCalendar';
import { fileTransfer } from './fileTransfer';
import { localNotifications } from './localNotifications';
import { photoPicker } from './photoPicker';
import { pushService } from './pushService';
import { secureStorage } from './secureStorage';
import { systemActions } from './systemActions';

export const deviceServices = {
  pushService,
  localNotifications,
  deviceCalendar,
  secureStorage,
  photoPicker,
  fileTransfer,
  dateTimePicker,
  systemActions,
};
