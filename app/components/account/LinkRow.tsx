import { useOpenUrl } from '../../hooks/account/useOpenUrl';
import { Icon, ListRow, type IconName } from '../common';

interface LinkRowProps {
  icon: IconName;
  title: string;
  url: string;
}

export function LinkRow({ icon, title, url }: LinkRowProps) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      icon={icon}
      title={title}
      role="link"
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={() => openUrl(url)}
    />
  );
}
