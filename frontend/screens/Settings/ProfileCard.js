import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppState } from '../../stores/hooks';
import { selectHasLocation, selectLocationName, selectSunscreens } from '../../stores/selectors';

export function ProfileCard() {
  const { navigate } = useNavigation();
  const { skinType, everydaySpf } = useAppState(({ profile }) => profile);
  const sunscreenCount = useAppState((state) => selectSunscreens(state).length);
  const locationName = useAppState((state) =>
    selectHasLocation(state) ? selectLocationName(state) : 'Not set',
  );
  return (
    <Card title="You">
      <ListRow
        icon="hand-left-outline"
        label="Skin type"
        value={`Type ${skinType}`}
        onPress={() => navigate('Profile')}
      />
      <ListRow
        icon="shield-outline"
        label="Everyday SPF"
        value={String(everydaySpf)}
        onPress={() => navigate('Profile')}
      />
      <ListRow
        icon="flask-outline"
        label="Sunscreens"
        value={sunscreenCount > 0 ? `${sunscreenCount} saved` : 'None yet'}
        onPress={() => navigate('Sunscreens')}
      />
      <ListRow
        icon="location-outline"
        label="Location"
        value={locationName}
        onPress={() => navigate('Location')}
      />
    </Card>
  );
}
