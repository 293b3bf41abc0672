import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ARTICLES } from '../Article/articles';

export function AboutCard() {
  const { navigate } = useNavigation();
  return (
    <Card title="More">
      <ListRow icon="watch-outline" label="Widgets and watch" onPress={() => navigate('Widgets')} />
      {ARTICLES.map(({ id, icon, title }) => (
        <ListRow key={id} icon={icon} label={title} onPress={() => navigate('Article', { articleId: id })} />
      ))}
      <ListRow icon="information-circle-outline" label="Version" value={Constants.expoConfig.version} />
    </Card>
  );
}
