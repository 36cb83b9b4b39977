import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { getBugFormUrl } from '../../services/content/contentUrls';
import { ListRow, RowGroup } from '../shared';

export function HelpLinks() {
  const navigation = useAppNavigation();
  const platform = usePlatform();

  function openBugForm(): void {
    const url = getBugFormUrl(platform.contentUrl, platform.getDeviceDetails());
    navigation.navigate('Browser', { title: 'Report a bug', url, isForm: true });
  }

  return (
    <RowGroup>
      <ListRow icon="bug-outline" title="Report a bug" titleVariant="body" onPress={openBugForm} />
      <ListRow
        icon="text-box-outline"
        title="Release notes"
        titleVariant="body"
        onPress={() => navigation.navigate('ReleaseNotes')}
      />
    </RowGroup>
  );
}
