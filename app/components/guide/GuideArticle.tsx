import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GuideBlock } from '../../domain/guide/guideContent';
import { GUIDE_TOPICS, type GuideTopicId } from '../../domain/guide/guideTopic';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { MAX_HEADLINE_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { CommandBlock } from '../common/CommandBlock';
import { Divider } from '../common/Divider';
import { IconBadge } from '../common/IconBadge';
import { Paragraph } from '../common/Paragraph';
import { TextList } from '../common/TextList';
import { ICONS_BY_TOPIC_ID } from './topicIcons';

function ArticleBlock({ block }: { block: GuideBlock }): ReactElement {
  switch (block.kind) {
    case 'paragraph':
      return <Paragraph text={block.text} />;
    case 'subheading':
      return (
        <AppText role="heading" variant="section" style={styles.subheading}>
          {block.text}
        </AppText>
      );
    case 'command':
      return <CommandBlock command={block.text} />;
    case 'steps':
    case 'bullets':
      return <TextList items={block.items} isNumbered={block.kind === 'steps'} />;
  }
}

export function GuideArticle({ topicId }: { topicId: GuideTopicId }): ReactElement {
  const { colors } = useTheme();
  const { title, summary, blocks } = GUIDE_TOPICS[topicId];
  return (
    <View style={styles.article}>
      <IconBadge icon={ICONS_BY_TOPIC_ID[topicId]} color={colors.accent} />
      <View style={styles.titleGroup}>
        <AppText role="heading" variant="headline" maxFontSizeMultiplier={MAX_HEADLINE_SCALE}>
          {title}
        </AppText>
        <AppText variant="large" colorRole="secondaryText">
          {summary}
        </AppText>
      </View>
      <Divider />
      {blocks.map((block, index) => (
        <ArticleBlock key={index} block={block} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.lg, paddingTop: SPACING.md },
  titleGroup: { gap: SPACING.xs, marginBottom: SPACING.xs },
  subheading: { marginTop: SPACING.lg, marginBottom: -SPACING.xs },
});
