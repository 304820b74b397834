export { PlanEditorScreen as default } from '@/screens/plan-editor/plan-editor-screen';
