export interface LogSegmentProps {
  query: string;
  onClearQuery: () => void;
}
