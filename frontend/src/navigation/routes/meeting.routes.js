import MeetingDetailScreen from '../../screens/meetings/MeetingDetailScreen';
import MeetingEditorScreen from '../../screens/meetings/MeetingEditorScreen';

export default { MeetingDetail: MeetingDetailScreen, MeetingEditor: MeetingEditorScreen };
