import styled from 'styled-components/native';

const Match = styled.Text`
  background-color: ${({ theme }) => theme.colors.highlight};
  color: ${({ theme }) => theme.colors.onHighlight};
  text-decoration-line: underline;
`;

export const Highlighted = ({ runs }) =>
  runs.map(({ text, matched }, index) =>
    matched ? (
      <Match key={index} testID="match">
        {text}
      </Match>
    ) : (
      text
    ),
  );
