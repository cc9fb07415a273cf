import ReleaseEditorScreen from '../../screens/releases/ReleaseEditorScreen';
import { withAdminGuard } from '../withAdminGuard';

export default { ReleaseEditor: withAdminGuard(ReleaseEditorScreen) };
