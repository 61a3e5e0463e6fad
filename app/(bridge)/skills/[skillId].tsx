import { SkillsScreen } from '@/components/skills/SkillsScreen';

export default function Skill() {
  return <SkillsScreen alone="detail" />;
}
