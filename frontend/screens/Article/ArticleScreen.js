import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ExternalLink } from '../../components/ExternalLink';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { ARTICLES } from './articles';

export function ArticleScreen({ route }) {
  const { title, sections } = ARTICLES.find(({ id }) => id === route.params.articleId) ?? ARTICLES[0];
  return (
    // An article may have no control, so the keyboard needs the scroll view itself to take focus.
    <StackScreen title={title} scrollProps={{ tabIndex: 0 }}>
      {sections.map(({ heading, body, rows, links }) => (
        <Card key={heading} title={heading}>
          {body && <Text tone="textSecondary">{body}</Text>}
          {rows?.map(([label, value]) => (
            <View key={label} accessible style={styles.row}>
              <Text tone="textSecondary">{label}</Text>
              <Text variant="label">{value}</Text>
            </View>
          ))}
          {links?.map((link) => (
            <ExternalLink key={link.url} {...link} />
          ))}
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
