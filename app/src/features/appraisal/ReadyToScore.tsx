import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useApiPages } from '@/api/queries';
import { formatPeriod } from '@/format/dates';
import { dotted } from '@/format/labels';
import { countOf, formatPercent } from '@/format/numbers';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { ShowMore, Unloaded } from '@/ui/states';

export const useReadyToScore = () => useApiPages('GET /scores/ready', { query: { limit: 10 } });

export function ReadyToScore({ read }: { read: ReturnType<typeof useReadyToScore> }) {
  const navigation = useNavigation();
  const { today } = useMe().membership;
  if (!read.data) return read.error && <Unloaded read={read} />;
  if (read.data.length === 0) return null;
  return (
    <View className="pt-3" testID="ready-to-score">
      <Section title="Ready to score" count={read.hasMore ? undefined : read.data.length}>
        {read.data.map((plan) => (
          <Card key={plan.id} accent="violet">
            <Row
              leading={<IconTile name="award" accent="violet" />}
              title={plan.title}
              detail={dotted(
                plan.ownerName,
                formatPeriod(plan, today),
                `${formatPercent(plan.progress)} done`,
                plan.hasDraft && 'draft saved',
                plan.pendingReports > 0 && `${countOf(plan.pendingReports, 'report')} waiting`,
              )}
              onPress={() => navigation.navigate('Appraisal', { id: plan.id })}
            />
          </Card>
        ))}
        <ShowMore read={read} />
      </Section>
    </View>
  );
}
