import type { Likes } from '@pacemark/domain/contract/feed';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { useMe } from '@/api/me';
import { useWrite } from '@/api/writes';
import { countOf, formatNumber } from '@/format/numbers';
import { tapFeedback } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

interface Props {
  route: 'POST /feed/:id/like' | 'POST /comments/:id/like';
  id: string;
  likes: Likes;
}

/** Answers a tap at once, and goes back if the server refuses. */
export function LikeButton({ route, id, likes }: Props) {
  const myId = useMe().id;
  const like = useWrite(route);
  const wasLiked = myId in likes;
  // It stands until the list has been read again and agrees.
  const [wish, setWish] = useState<boolean | null>(null);
  if (wish === wasLiked && !like.isPending) setWish(null);
  const isLiked = wish ?? wasLiked;
  const count = Object.keys(likes).length + Number(isLiked) - Number(wasLiked);

  async function toggle() {
    if (like.isPending) return;
    tapFeedback();
    setWish(!isLiked);
    if (!(await like.send({ params: { id }, body: { liked: !isLiked } }))) setWish(null);
  }
  const tone = isLiked ? 'alarm' : 'quiet';
  return (
    <Pressable
      role="button"
      aria-label={`${isLiked ? 'Liked' : 'Like'}, ${countOf(count, 'like')}`}
      className="min-h-11 min-w-11 flex-row items-center gap-1.5 self-start active:opacity-60"
      onPress={() => void toggle()}
    >
      <Icon name="heart" size={18} tone={tone} />
      <Text variant="detail" strong tone={tone}>
        {isLiked ? 'Liked' : 'Like'}
        {count > 0 && ` · ${formatNumber(count)}`}
      </Text>
    </Pressable>
  );
}
