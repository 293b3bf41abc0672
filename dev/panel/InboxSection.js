import { useEffect, useState } from 'react';
import { ListRow } from '../../frontend/components/ListRow';
import { Text } from '../../frontend/components/Text';
import { devClient } from '../fakes/simulation';
import { Section } from './Section';

export function InboxSection() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    devClient.get('/inbox').then(setMessages);
  }, []);

  return (
    <Section title="Inbox">
      {messages.slice(0, 3).map(({ to, subject }, index) => (
        <ListRow key={index} icon="mail-outline" label={subject} description={to} />
      ))}
      {messages.length === 0 && (
        <Text tone="textSecondary">Sign in with any email address. Its code arrives here.</Text>
      )}
    </Section>
  );
}
