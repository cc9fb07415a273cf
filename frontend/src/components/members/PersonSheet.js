import { usePersonName } from '../../hooks/usePersonName';
import Avatar from '../ui/Avatar';
import IconCircle from '../ui/IconCircle';
import OptionSheet from '../ui/OptionSheet';

export const AVATAR_SIZE = 32;

/** An OptionSheet of `extraOptions`, each a `{value, label, icon}`, and then of `people` by their ids. */
export default function PersonSheet({ extraOptions, people, ...sheetProps }) {
  const getPersonName = usePersonName();

  const options = [
    ...extraOptions.map(({ icon, ...option }) => ({
      ...option,
      leading: <IconCircle icon={icon} color="textMuted" size={AVATAR_SIZE} />,
    })),
    ...people.map((person) => ({
      value: person.id,
      label: getPersonName(person),
      labelLineCount: 2,
      leading: <Avatar person={person} size={AVATAR_SIZE} />,
    })),
  ];

  return <OptionSheet options={options} {...sheetProps} />;
}
