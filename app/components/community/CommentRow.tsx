import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canDeleteComment, type MatchComment } from '../../../models/community';
import { sizes } from '../../config/theme';
import { useUserId } from '../../hooks/account/useUserId';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useDeleteComment } from '../../hooks/community/useComments';
import { usePlayerActions } from '../../hooks/community/usePlayerActions';
import { ActionSheet, IconButton, Text, Touchable } from '../common';
import { PlayerAvatar } from './PlayerAvatar';
import { ReportSheet } from './ReportSheet';

interface CommentRowProps {
  comment: MatchComment;
  matchOwnerId: string;
  /** True when the user has blocked the comment's author. */
  isBlocked: boolean;
}

export function CommentRow({ comment, matchOwnerId, isBlocked }: CommentRowProps) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const userId = useUserId();
  const { name, runAction } = usePlayerActions(comment.userId);
  const deleteComment = useDeleteComment(comment.matchId);
  const [openSheet, setOpenSheet] = useState<'actions' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isOwn = comment.userId === userId;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={name}
        onPress={() => navigation.navigate('Profile', { userId: comment.userId })}
        style={styles.avatar}
      >
        <PlayerAvatar userId={comment.userId} name={name} />
      </Touchable>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="secondaryStrong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="secondary" color="textMuted" style={styles.age}>
            {formatAge(comment.createdAt)}
          </Text>
        </View>
        <Text selectable color={isBlocked ? 'textMuted' : 'text'}>
          {isBlocked ? t('comments.hidden') : comment.body}
        </Text>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('comments.actionsLabel', { name })}
        color="textMuted"
        background={null}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={t('comments.actionsTitle', { name })}
        onClose={closeSheet}
        actions={[
          !isOwn && {
            label: t('report.title.comment'),
            icon: 'flag-outline',
            onPress: () => setOpenSheet('report'),
          },
          !isOwn &&
            !isBlocked && {
              label: t('block.label', { name }),
              icon: 'ban-outline',
              isDestructive: true,
              onPress: () => runAction('block'),
            },
          canDeleteComment(comment, matchOwnerId, userId) && {
            label: t('comments.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => deleteComment(comment.id),
          },
        ]}
      />
      <ReportSheet
        subject={
          openSheet === 'report'
            ? { kind: 'comment', matchId: comment.matchId, commentId: comment.id }
            : null
        }
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', gap: 8 },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
