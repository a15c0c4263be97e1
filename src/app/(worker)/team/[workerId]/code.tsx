export { IssueCodeScreen as default } from '@/components/team/issue-code-screen';
