import { memo, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Account } from '../../../domain/accounts/account';
import { makeStyles, radius, space } from '../../theme';
import Row from '../components/Row';
import Touchable from '../components/Touchable';
import AccountCard from './AccountCard';

const CARD_GAP = 10;
const NEXT_CARD_PEEK = 24;

interface Props {
  accounts: Account[];
  current?: Account;
  onPage(index: number): void;
}

const AccountPager = ({ accounts, current, onPage }: Props) => {
  const styles = useStyles();
  const pager = useRef<ScrollView>(null);
  const several = accounts.length > 1;
  const width =
    useWindowDimensions().width - 2 * space.lg - (several ? NEXT_CARD_PEEK : 0);
  const step = width + CARD_GAP;

  return (
    <View>
      <ScrollView
        ref={pager}
        horizontal
        scrollEnabled={several}
        showsHorizontalScrollIndicator={false}
        snapToInterval={step}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          onPage(Math.max(Math.round(nativeEvent.contentOffset.x / step), 0))
        }
        style={styles.pager}
        contentContainerStyle={styles.cards}
      >
        {accounts.map(account => (
          <AccountCard key={account.id} account={account} width={width} />
        ))}
      </ScrollView>
      {several && (
        // Keyboards and screen readers reach each card itself, and have no use for dots.
        <Row aria-hidden gap={0} justify="center" style={styles.dots}>
          {accounts.map((account, index) => (
            <Touchable
              key={account.id}
              tabIndex={-1}
              onPress={() => pager.current?.scrollTo({ x: index * step })}
              style={styles.dotTarget}
            >
              <View style={[styles.dot, account !== current && styles.idle]} />
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
};

export default memo(AccountPager);

const useStyles = makeStyles(({ colours }) => ({
  // It reaches past the margins, so that neither the next card nor the shadows are cut.
  pager: { marginHorizontal: -space.lg, marginBottom: -space.md },
  cards: {
    gap: CARD_GAP,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  dots: { marginBottom: -space.md },
  dotTarget: { padding: 9 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
  },
  idle: { opacity: 0.3 },
}));
