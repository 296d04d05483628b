import { useGetFriendActivityQuery } from "@/store/api/friends";

/** Returns the number of unanswered requests and unseen cheers. */
export function useFriendActivityCount(): number {
  const { data: activity } = useGetFriendActivityQuery();
  return activity ? activity.incoming_request_count + activity.unseen_cheers.length : 0;
}
