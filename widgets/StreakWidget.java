package app.dayleaf.widget;

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.appwidget.AppWidgetManager;
import android.content.ComponentName;
import android.content.Context;
import android.content.Intent;

import com.reactnativeandroidwidget.RNWidgetProvider;

import java.util.Calendar;

/** Adds an update at local midnight, which a periodic update alone could miss by hours. */
public class StreakWidget extends RNWidgetProvider {
    /** The shortest window that Android 12 grants without the exact-alarm permission. */
    private static final long ALARM_WINDOW_MILLIS = 10 * 60 * 1000;

    @Override
    public void onUpdate(Context context, AppWidgetManager manager, int[] widgetIds) {
        super.onUpdate(context, manager, widgetIds);

        int[] allWidgetIds = manager.getAppWidgetIds(new ComponentName(context, getClass()));
        Intent update = new Intent(context, getClass())
            .setAction(AppWidgetManager.ACTION_APPWIDGET_UPDATE)
            .putExtra(AppWidgetManager.EXTRA_APPWIDGET_IDS, allWidgetIds);
        PendingIntent operation = PendingIntent.getBroadcast(
            context, 0, update, PendingIntent.FLAG_UPDATE_CURRENT | PendingIntent.FLAG_IMMUTABLE);

        Calendar midnight = Calendar.getInstance();
        midnight.add(Calendar.DAY_OF_MONTH, 1);
        midnight.set(Calendar.HOUR_OF_DAY, 0);
        midnight.set(Calendar.MINUTE, 0);
        midnight.set(Calendar.SECOND, 0);
        context.getSystemService(AlarmManager.class)
            .setWindow(AlarmManager.RTC, midnight.getTimeInMillis(), ALARM_WINDOW_MILLIS, operation);
    }
}
