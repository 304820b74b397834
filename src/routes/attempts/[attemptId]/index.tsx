export { AnalysisScreen as default } from '@/screens/analysis/analysis-screen';
