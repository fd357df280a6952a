import type { StackParamList } from '@/app/navigation/routeTypes';
import type { Activity } from '@/domain/progress/nextActivity';

type ActivityRoute =
  | { name: 'Lesson'; params: StackParamList['Lesson'] }
  | { name: 'ExercisePlayer'; params: StackParamList['ExercisePlayer'] };

export function getActivityRoute({ activity, chapterId, lessonId }: Activity): ActivityRoute {
  if (lessonId === null) {
    return { name: 'ExercisePlayer', params: { scope: 'chapter', scopeId: chapterId } };
  }
  if (activity === 'exercises') {
    return { name: 'ExercisePlayer', params: { scope: 'lesson', scopeId: lessonId } };
  }
  return { name: 'Lesson', params: { lessonId } };
}
