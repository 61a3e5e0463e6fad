import { SkillsScreen } from '@/components/skills/SkillsScreen';

export default function Skills() {
  return <SkillsScreen alone="list" />;
}
