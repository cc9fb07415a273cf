import ReleaseEditorScreen from '../../screens/releases/ReleaseEditorScreen';

export default { ReleaseEditor: ReleaseEditorScreen };
